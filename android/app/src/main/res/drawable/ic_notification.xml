<!-- The pin of assets/logo.svg in one color. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M48 13C32.5 13 21 24.5 21 40C21 57 39 73 48 85C57 73 75 57 75 40C75 24.5 63.5 13 48 13ZM30 40A18 18 0 1 0 66 40A18 18 0 1 0 30 40Z" />
    <path
        android:pathData="M48 35V21M52.8 38.5L66.1 34.1M50.9 44L59.2 55.4M45.1 44L36.8 55.4M43.2 38.5L29.9 34.1M43.25 40A4.75 4.75 0 1 0 52.75 40A4.75 4.75 0 1 0 43.25 40Z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="5" />
</vector>
