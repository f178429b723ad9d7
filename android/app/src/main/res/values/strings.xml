<resources>
    <string name="app_name">Pelletry</string>
</resources>
