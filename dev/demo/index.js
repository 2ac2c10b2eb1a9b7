export function fillDemoAccountOnSignIn() {}
