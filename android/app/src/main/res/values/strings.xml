<resources>
    <string name="app_name">Vigenta</string>
</resources>
