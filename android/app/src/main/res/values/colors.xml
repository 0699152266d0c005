<resources>
    <color name="accent">#FFCC00</color>
    <color name="accent_text">#8A6D00</color>
    <color name="page">#FFFFFF</color>
</resources>
