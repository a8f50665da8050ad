<resources>
    <color name="accent">@color/brand</color>
    <color name="window_background">#000000</color>
</resources>
