<resources>
    <color name="accent_text">#2ECC71</color>
    <color name="screen_background">#121212</color>
</resources>
