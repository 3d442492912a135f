<!--
    Only the records are backed up. Keychain entries cannot be decrypted on another device, widget
    ids differ there, and the app rewrites the widget snapshot at launch.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
