<!-- Lock task mode needs none of the classic policies, such as wiping data or setting passwords. -->
<device-admin>
    <uses-policies />
</device-admin>
