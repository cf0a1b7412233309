/** Part categories in display order. A build has one slot per category, with the same name. */
export const CATEGORIES = ['cpu', 'motherboard', 'memory', 'gpu', 'storage', 'psu', 'case', 'cooler'];
