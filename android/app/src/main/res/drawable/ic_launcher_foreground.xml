<!-- The mark of assets/logo.svg, scaled to the visible 72 dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:pathData="M21,35 a40,40 0 0 1 54,0 M31.5,46.5 a24.5,24.5 0 0 1 33,0 M36,64 l9,9 l16,-17"
            android:strokeColor="@color/on_brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
