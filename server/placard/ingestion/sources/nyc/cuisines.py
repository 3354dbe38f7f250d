"""New York City publishes no business type, so the cuisine stands in for it."""

from placard.ingestion.sources.business_types import BusinessType, refine_eatery_type

# Every other cuisine is a restaurant.
CUISINE_TYPES = {
    "Bagels/Pretzels": BusinessType.CAFE,
    "Bakery Products/Desserts": BusinessType.CAFE,
    "Coffee/Tea": BusinessType.CAFE,
    "Donuts": BusinessType.CAFE,
    "Frozen Desserts": BusinessType.CAFE,
    "Juice, Smoothies, Fruit Salads": BusinessType.CAFE,
    "Chicken": BusinessType.TAKEAWAY,
    "Hotdogs": BusinessType.TAKEAWAY,
    "Hotdogs/Pretzels": BusinessType.TAKEAWAY,
    "Salads": BusinessType.TAKEAWAY,
    "Sandwiches": BusinessType.TAKEAWAY,
    "Sandwiches/Salads/Mixed Buffet": BusinessType.TAKEAWAY,
    "Soups": BusinessType.TAKEAWAY,
    "Soups/Salads/Sandwiches": BusinessType.TAKEAWAY,
    "Bottled Beverages": BusinessType.OTHER,
    "Fruits/Vegetables": BusinessType.OTHER,
    "Not Listed/Not Applicable": BusinessType.OTHER,
    "Nuts/Confectionary": BusinessType.OTHER,
}


def get_business_type(cuisine: str, name: str) -> BusinessType:
    if not cuisine:
        # The cuisine is blank until the first inspection.
        return refine_eatery_type(BusinessType.RESTAURANT, name)
    return CUISINE_TYPES.get(cuisine, BusinessType.RESTAURANT)
