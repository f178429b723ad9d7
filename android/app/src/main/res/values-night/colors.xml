<resources>
    <color name="accent">#f6d9a0</color>
    <color name="window_background">#0b0e1f</color>
</resources>
