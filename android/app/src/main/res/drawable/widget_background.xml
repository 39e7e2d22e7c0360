<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="24dp" />
    <gradient
        android:angle="45"
        android:endColor="@color/widget_glow"
        android:startColor="@color/widget_background" />
</shape>
