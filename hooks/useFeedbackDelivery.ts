export function useFeedbackDelivery(): void {}
