"""Derives the other forms in which labels print a name."""

import re

from dewcode.catalogue.errors import CatalogueDataError

US_COLORANT_PATTERN = re.compile(r"(Ext\. )?(?:FD&C|D&C) (\w+) No\. (\d+)")
CERTIFICATION_PREFIXES = ("", "FD&C ", "D&C ")
LAKE_SUFFIXES = ("", " Lake", " Aluminum Lake", " Al Lake", " Calcium Lake", " Barium Lake")

# The lookahead skips derivatives, such as "Hydrolyzed Zea Mays (Corn) Starch".
US_BOTANICAL_PATTERN = re.compile(
    r"(?![A-Za-z]+ed )(?:[A-Za-z-]+ ){2,3}\(([A-Z][A-Za-z' -]+)\)((?: [A-Za-z/]+)+)"
)
PLANT_PART = (
    "(?:Bark|Bran|Bud|Bulb|Flower|Fruit|Germ|Herb|Kernel|Leaf|Nut|Peel|Rhizome|Root|Seed|Stem"
    "|Twig|Vine|Wood)"
)
PLANT_PARTS_PATTERN = re.compile(
    rf" {PLANT_PART}(?:/{PLANT_PART})*(?= (?:Butter|Extract|Juice|Oil|Powder|Water|Wax)$)"
)


def list_colorant_forms(us_name: str) -> list[str]:
    """Return the printed forms of a name such as "FD&C Yellow No. 5", "Yellow 5" first."""
    match = US_COLORANT_PATTERN.fullmatch(us_name)
    if match is None:
        raise CatalogueDataError(f"colorant {us_name!r} is not of the form 'FD&C Yellow No. 5'")
    external_prefix, colour, number = match.groups(default="")
    return [
        f"{external_prefix}{prefix}{colour} {number_prefix}{number}{suffix}"
        for prefix in CERTIFICATION_PREFIXES
        for number_prefix in ("", "No. ")
        for suffix in LAKE_SUFFIXES
    ]


def derive_english_name(us_name: str) -> str | None:
    """Turn "Daucus Carota Sativa (Carrot) Seed Oil" into "Carrot Seed Oil"."""
    match = US_BOTANICAL_PATTERN.fullmatch(us_name)
    return match[1] + match[2] if match else None


def remove_plant_parts(name: str) -> str:
    """Turn "Aloe Barbadensis Leaf Extract" into the older form "Aloe Barbadensis Extract"."""
    return PLANT_PARTS_PATTERN.sub("", name)
