<!-- Android 12 and later ignore allowBackup="false" for a transfer to a new phone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="database" path="." />
        <exclude domain="external" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- Records and photos move, since some may be unsynced. The session token's key cannot leave the Keystore. -->
    <device-transfer>
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
