<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path android:fillColor="#FFFFFF" android:pathData="M22,44Q16,24 22,14q14,4 24,14zM98,44Q104,24 98,14q-14,4 -24,14z" />
    <path android:fillColor="#FFFFFF" android:pathData="M46.5,102h4a4.5,4.5 0 0 1 0,9h-4a4.5,4.5 0 0 1 0,-9zM69.5,102h4a4.5,4.5 0 0 1 0,9h-4a4.5,4.5 0 0 1 0,-9z" />
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M60,22c28,0 42,18 42,42s-16,42 -42,42s-42,-18 -42,-42s14,-42 42,-42zM28,55a15,15 0 1 0 30,0a15,15 0 1 0 -30,0zM62,55a15,15 0 1 0 30,0a15,15 0 1 0 -30,0zM37,56a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM69,56a7,7 0 1 0 14,0a7,7 0 1 0 -14,0zM53,72q7,-4 14,0l-7,12z" />
</vector>
