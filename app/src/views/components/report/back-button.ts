// A phone has the BackHandler that the action sheet listens to. See the web twin.
export {};
