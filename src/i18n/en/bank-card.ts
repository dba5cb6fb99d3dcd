export const bankCard = {}
