export const healthCard = {}
