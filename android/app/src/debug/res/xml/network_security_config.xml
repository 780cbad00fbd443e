<network-security-config>
    <!-- Metro serves the JavaScript bundle over HTTP. -->
    <base-config cleartextTrafficPermitted="true" />
    <debug-overrides>
        <trust-anchors>
            <certificates src="@raw/dev_ca" />
        </trust-anchors>
    </debug-overrides>
</network-security-config>
