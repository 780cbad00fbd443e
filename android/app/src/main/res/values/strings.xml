<resources>
    <string name="app_name">Nowish</string>
</resources>
