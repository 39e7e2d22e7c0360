<resources>
    <string name="app_name">Hoodpin</string>
</resources>
