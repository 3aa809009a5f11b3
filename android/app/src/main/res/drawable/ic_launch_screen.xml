<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.35" android:scaleY="0.35">
        <path
            android:fillColor="@color/accent"
            android:fillType="evenOdd"
            android:pathData="M27 90C13 74 7 58 9 43 12 20 29 7 50 7S88 20 91 43C93 58 87 74 73 90L61 82C72 69 76 57 75 45 73 31 63 23 50 23S27 31 25 45C24 57 28 69 39 82ZM24.2 24a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0ZM16.2 37a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0ZM14.2 52a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0ZM70.2 24a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0ZM78.2 37a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0ZM80.2 52a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0 -5.6 0Z" />
        <path
            android:pathData="M27 90C13 74 7 58 9 43 12 20 29 7 50 7S88 20 91 43C93 58 87 74 73 90L61 82C72 69 76 57 75 45 73 31 63 23 50 23S27 31 25 45C24 57 28 69 39 82Z"
            android:strokeColor="@color/accent"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
