<resources>
    <color name="brand">#2ECC71</color>
    <color name="accent_text">#1C7D45</color>
    <color name="screen_background">#F6F8FA</color>
</resources>
