<!-- assets/logo.svg inside the 192 dp circle to which Android 12 clips a splash icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path
            android:fillColor="@color/brand"
            android:pathData="M26,0 h44 a26,26 0 0 1 26,26 v44 a26,26 0 0 1 -26,26 h-44 a26,26 0 0 1 -26,-26 v-44 a26,26 0 0 1 26,-26 z" />
        <path
            android:pathData="M21,35 a40,40 0 0 1 54,0 M31.5,46.5 a24.5,24.5 0 0 1 33,0 M36,64 l9,9 l16,-17"
            android:strokeColor="@color/on_brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
