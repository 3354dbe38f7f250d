"""Well-known dining districts that lie within an official neighborhood of another name."""

# By area ID, then by the neighborhood's display name.
INFORMAL_NAMES: dict[str, dict[str, tuple[str, ...]]] = {
    "us-chicago": {
        "Armour Square": ("Chinatown",),
        "Edgewater": ("Andersonville",),
        "Lake View": ("Wrigleyville",),
        "Lower West Side": ("Pilsen",),
        "Near North Side": ("Gold Coast", "River North", "Streeterville"),
        "Near West Side": ("Fulton Market", "Greektown", "West Loop"),
        "South Lawndale": ("Little Village",),
        "West Town": ("Ukrainian Village", "Wicker Park"),
    },
    "us-las-vegas": {"Paradise": ("The Strip",)},
    "us-king-county": {"Broadway": ("Capitol Hill",), "Stevens": ("Capitol Hill",)},
    "gb-london": {
        "Colville, Kensington and Chelsea": ("Notting Hill",),
        "Pembridge, Kensington and Chelsea": ("Notting Hill",),
        "St James's, Westminster": ("Chinatown", "Covent Garden"),
        "West End, Westminster": ("Mayfair", "Soho"),
    },
    "gb-manchester": {
        "Moss Side, Manchester": ("Curry Mile",),
        "Piccadilly, Manchester": ("Chinatown", "Northern Quarter"),
        "Rusholme, Manchester": ("Curry Mile",),
    },
}


def get_informal_names(area_id: str, neighborhood_name: str | None) -> tuple[str, ...]:
    return INFORMAL_NAMES.get(area_id, {}).get(neighborhood_name or "", ())
