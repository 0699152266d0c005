<!-- Written by npm run icons from src/theme/logo.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:scaleX="0.24" android:scaleY="0.24"
        android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:pathData="M47.5 41a3 3 0 0 1 5 0C60 52 72 59 88 63a3.1 3.1 0 0 1-0.8 6H80l5 21a3.2 3.2 0 0 1-3 4H68C59 88 53 78 50 66C47 78 41 88 32 94H18a3.2 3.2 0 0 1-3-4l5-21H12.8a3.1 3.1 0 0 1-0.8-6C28 59 40 52 47.5 41z" />
        <path android:fillColor="#FFFFFF" android:pathData="M10.5 52C11 30 24 14.5 45 14a3.6 3.6 0 0 1 0.2 7.2C28 21.5 17 33 13.5 52.3a1.5 1.5 0 0 1-3-0.3z" />
        <path android:fillColor="#FFFFFF" android:pathData="M71.9 7.5Q74.1 5.2 74.7 8.3L76.4 17.2L84.6 21Q87.5 22.4 84.7 23.9L76.8 28.3L75.7 37.2Q75.3 40.4 73 38.2L66.4 32L57.5 33.8Q54.4 34.4 55.8 31.5L59.6 23.3L55.2 15.4Q53.7 12.7 56.8 13L65.8 14.2z" />
    </group>
</vector>
