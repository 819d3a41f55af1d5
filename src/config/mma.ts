/** Motor Mileage Allowance by vehicle kind, from JSP 752 para 03.0103. 25p a mile is 2500. */
export const DEFAULT_MMA_PENCE_PER_100_MILES = { carOrVan: 2500, motorcycle: 2400, bicycle: 2000 };
