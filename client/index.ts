// Modules that the OS can wake without a screen (background tasks, the call service) are imported above the router.
import "./src/platform/calls/ongoing-call";
import "./src/reminders/background";
import "expo-router/entry";
