// A browser does its file work off the page's thread, and would slow a job that used timers in a hidden tab.
export async function letInterfaceRun(): Promise<void> {}
