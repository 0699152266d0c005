<resources>
    <color name="accent_text">#FFCC00</color>
    <color name="page">#000000</color>
</resources>
