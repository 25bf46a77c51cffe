<resources>
    <string name="app_name">Hitotsu</string>
</resources>
