<!-- 30 minutes is the shortest update period that Android allows. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/next_meet_description"
    android:initialLayout="@layout/next_meet_widget"
    android:minWidth="180dp"
    android:minHeight="72dp"
    android:previewLayout="@layout/next_meet_widget"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="3"
    android:targetCellHeight="1"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
