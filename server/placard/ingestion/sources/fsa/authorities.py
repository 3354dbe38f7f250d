"""The local authorities of the three UK areas."""

from typing import NamedTuple


class Authority(NamedTuple):
    name: str
    code: int
    """LocalAuthorityIdCode, which names the open data file."""
    api_id: int
    """LocalAuthorityId, which the API takes."""


AUTHORITIES_BY_AREA_ID = {
    "gb-london": (
        Authority("Barking and Dagenham", 501, 88),
        Authority("Barnet", 502, 89),
        Authority("Bexley", 503, 90),
        Authority("Brent", 504, 91),
        Authority("Bromley", 505, 92),
        Authority("Camden", 506, 93),
        Authority("City of London", 508, 95),
        Authority("Croydon", 507, 94),
        Authority("Ealing", 509, 96),
        Authority("Enfield", 510, 97),
        Authority("Greenwich", 511, 98),
        Authority("Hackney", 512, 99),
        Authority("Hammersmith and Fulham", 513, 100),
        Authority("Haringey", 514, 101),
        Authority("Harrow", 515, 102),
        Authority("Havering", 516, 103),
        Authority("Hillingdon", 517, 104),
        Authority("Hounslow", 518, 105),
        Authority("Islington", 519, 106),
        Authority("Kensington and Chelsea", 520, 107),
        Authority("Kingston upon Thames", 521, 108),
        Authority("Lambeth", 522, 109),
        Authority("Lewisham", 523, 110),
        Authority("Merton", 524, 111),
        Authority("Newham", 525, 112),
        Authority("Redbridge", 526, 113),
        Authority("Richmond upon Thames", 527, 114),
        Authority("Southwark", 528, 115),
        Authority("Sutton", 529, 116),
        Authority("Tower Hamlets", 530, 117),
        Authority("Waltham Forest", 531, 118),
        Authority("Wandsworth", 532, 119),
        Authority("Westminster", 533, 120),
    ),
    "gb-manchester": (
        Authority("Bolton", 403, 176),
        Authority("Bury", 405, 177),
        Authority("Manchester", 415, 180),
        Authority("Oldham", 418, 181),
        Authority("Rochdale", 419, 182),
        Authority("Salford", 422, 184),
        Authority("Stockport", 428, 186),
        Authority("Tameside", 430, 187),
        Authority("Trafford", 431, 188),
        Authority("Wigan", 434, 189),
    ),
    "gb-west-midlands": (
        Authority("Birmingham", 402, 374),
        Authority("Coventry", 407, 375),
        Authority("Dudley", 409, 376),
        Authority("Sandwell", 423, 377),
        Authority("Solihull", 426, 378),
        Authority("Walsall", 433, 379),
        Authority("Wolverhampton", 436, 380),
    ),
}
