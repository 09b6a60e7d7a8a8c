<resources>
    <string name="app_name">Lastspan</string>
</resources>
