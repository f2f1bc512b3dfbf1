<resources>
    <string name="app_name">Kantari</string>
</resources>
