// A phone has one script that holds every screen.
export {};
