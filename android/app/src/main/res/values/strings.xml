<resources>
    <string name="app_name">Pritchel</string>
</resources>
