<resources>
    <string name="app_name">Ripieno</string>
</resources>
