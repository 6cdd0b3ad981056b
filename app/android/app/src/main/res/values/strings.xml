<resources>
    <string name="app_name">Kite Gear</string>
</resources>
