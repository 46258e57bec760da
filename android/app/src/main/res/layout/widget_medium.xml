<?xml version="1.0" encoding="utf-8"?>
<!-- The android:text values appear only in the widget picker, through previewLayout. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetContainer"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:padding="16dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Title"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginRight="8dp"
            android:layout_weight="1"
            android:text="@string/widget_preview_heading" />

        <TextView
            android:id="@+id/widget_start_day"
            style="@style/WidgetText"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:background="@drawable/widget_badge_background"
            android:paddingLeft="8dp"
            android:paddingTop="4dp"
            android:paddingRight="8dp"
            android:paddingBottom="4dp"
            android:text="@string/widget_today"
            android:textColor="@color/accent_fill"
            android:textSize="12sp" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_start_time"
        style="@style/WidgetText.StartTime"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="64dp"
        android:autoSizeMinTextSize="14dp"
        android:autoSizeTextType="uniform"
        android:text="@string/widget_preview_start_time"
        android:textSize="40sp" />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="1dp"
        android:background="@color/on_accent_divider" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginTop="10dp"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/widget_leave_time"
            style="@style/WidgetText.Footer"
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginRight="8dp"
            android:layout_weight="1"
            android:drawableLeft="@drawable/ic_widget_leave"
            android:maxLines="2"
            android:text="@string/widget_preview_leave_time" />

        <TextView
            android:id="@+id/widget_arrival_time"
            style="@style/WidgetText.Footer"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:drawableLeft="@drawable/ic_widget_arrival"
            android:text="@string/widget_preview_arrival_time" />
    </LinearLayout>
</LinearLayout>
