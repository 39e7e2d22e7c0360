<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/brand_primary" />
    <foreground>
        <inset android:drawable="@drawable/ic_notification" android:inset="19%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/ic_notification" android:inset="19%" />
    </monochrome>
</adaptive-icon>
