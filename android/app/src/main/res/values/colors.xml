<resources>
    <color name="accent">#111a4a</color>
    <color name="bootsplash_background">#111a4a</color>
    <color name="launcher_background">#111a4a</color>
    <color name="window_background">#f2f3f7</color>
</resources>
