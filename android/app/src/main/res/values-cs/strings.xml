<resources>
    <string name="admin_label">Terminál Tapsheet</string>
    <string name="admin_description">Uzamkne toto zařízení v režimu docházkového terminálu.</string>
</resources>
