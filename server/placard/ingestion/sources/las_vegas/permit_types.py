"""The district's permit types (the PE column)."""

from placard.ingestion.sources.business_types import BusinessType

_CODES_BY_BUSINESS_TYPE = {
    BusinessType.RESTAURANT: (
        *range(1003, 1009),  # Restaurant
        1012,  # Buffet
        1013,  # Barbecue
    ),
    BusinessType.TAKEAWAY: (
        *range(1009, 1012),  # Snack bar
    ),
    BusinessType.OTHER: (
        *(1016, 1017),  # Bar, tavern
        *(1078, 1079, 1080, 1102),  # Portable bar or unit
        *(1081, 1082, 1083, 1086),  # Food truck, mobile vendor
        *(1088, 1089),  # Concession
        1090,  # Caterer
    ),
    BusinessType.FOOD_SHOP: (
        *(1038, 1039, 1040, *range(1058, 1063), 1084),  # Meat, poultry, seafood
        *(1063, 1064, 1067),  # Confection
        *range(1068, 1073),  # Produce market
        *(1073, 1074, 1075, 1077),  # Bakery sales
        *(1094, 1096, 1097),  # Farmer's market
    ),
    BusinessType.NON_PUBLIC: (
        1000,  # Main kitchen
        *range(1018, 1026),  # Banquet kitchen and support
        *range(1028, 1037),  # Special kitchen, kitchen bakery
        *range(1043, 1046),  # Vegetable preparation
        *range(1048, 1052),  # Pantry
        *range(1053, 1057),  # Garde manger
        1087,  # Grocery store sampling
        *(1091, 1103, 1104, 1105),  # Childcare, school and institutional kitchens
    ),
}

BUSINESS_TYPES = {
    str(code): business_type
    for business_type, codes in _CODES_BY_BUSINESS_TYPE.items()
    for code in codes
}
