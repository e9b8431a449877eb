// Browsers have everything that the phone's engine lacks.
export {};
