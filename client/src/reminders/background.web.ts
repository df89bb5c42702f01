// A browser runs nothing in the background, and only the tab that holds the store may set alerts.
export {};
