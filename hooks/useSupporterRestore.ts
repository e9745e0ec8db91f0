export function useSupporterRestore(): void {}
