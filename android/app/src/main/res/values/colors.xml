<resources>
    <color name="brand">#62C268</color>
    <color name="on_brand">#06210A</color>
    <color name="accent">#1B7526</color>
    <color name="window_background">#FFFFFF</color>
</resources>
