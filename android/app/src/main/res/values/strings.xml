<resources>
    <string name="app_name" translatable="false">Tapsheet</string>
    <string name="admin_label">Tapsheet terminal</string>
    <string name="admin_description">Keeps this device locked to the attendance terminal.</string>
</resources>
