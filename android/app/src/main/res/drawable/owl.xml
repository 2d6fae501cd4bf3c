<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path android:fillColor="#5451E4" android:pathData="M22,44Q16,24 22,14q14,4 24,14zM98,44Q104,24 98,14q-14,4 -24,14z" />
    <path android:fillColor="#F5B23F" android:pathData="M46.5,102h4a4.5,4.5 0 0 1 0,9h-4a4.5,4.5 0 0 1 0,-9zM69.5,102h4a4.5,4.5 0 0 1 0,9h-4a4.5,4.5 0 0 1 0,-9z" />
    <path android:fillColor="#7C79F2" android:pathData="M60,22c28,0 42,18 42,42s-16,42 -42,42s-42,-18 -42,-42s14,-42 42,-42z" />
    <path android:fillColor="#5451E4" android:pathData="M19,62q-8,22 12,36q6,-20 -12,-36zM101,62q8,22 -12,36q-6,-20 12,-36z" />
    <path android:fillColor="#F3F2FF" android:pathData="M39,100q0,-22 21,-22t21,22q-9,6 -21,6t-21,-6zM27,53a17,17 0 1 0 34,0a17,17 0 1 0 -34,0zM59,53a17,17 0 1 0 34,0a17,17 0 1 0 -34,0z" />
    <path android:fillColor="#23263A" android:pathData="M38.6,54a6.4,6.4 0 1 0 12.8,0a6.4,6.4 0 1 0 -12.8,0zM68.6,54a6.4,6.4 0 1 0 12.8,0a6.4,6.4 0 1 0 -12.8,0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M45.1,52.4a1.5,1.5 0 1 0 3,0a1.5,1.5 0 1 0 -3,0zM75.1,52.4a1.5,1.5 0 1 0 3,0a1.5,1.5 0 1 0 -3,0z" />
    <path android:fillColor="#F5B23F" android:pathData="M54,63q6,-4 12,0l-6,10z" />
    <path android:pathData="M50,89q3,4 6,0M64,89q3,4 6,0M57,97q3,4 6,0" android:strokeColor="#7C79F2" android:strokeLineCap="round" android:strokeWidth="2" />
</vector>
