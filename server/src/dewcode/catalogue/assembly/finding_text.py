"""States the facts of a source in a short line for users."""

from collections.abc import Sequence

from dewcode.catalogue.entry import Jurisdiction, SourceName
from dewcode.catalogue.facts import (
    ANNEX_NUMERALS,
    CirFinding,
    ProductScope,
    RegulatoryEntry,
    RegulatoryTable,
)

SOURCE_NAMES = {
    Jurisdiction.EU: SourceName.COSING,
    Jurisdiction.TAIWAN: SourceName.TFDA,
    Jurisdiction.JAPAN: SourceName.MHLW,
}
TFDA_TABLE_NAMES = {
    RegulatoryTable.PROHIBITED: "Prohibited list",
    RegulatoryTable.RESTRICTED: "Restricted list",
    RegulatoryTable.COLORANTS: "Colorant list",
    RegulatoryTable.PRESERVATIVES: "Preservative list",
    RegulatoryTable.UV_FILTERS: "UV filter list",
}
TABLE_NAMES = {
    Jurisdiction.EU: {table: f"Annex {numeral}" for table, numeral in ANNEX_NUMERALS.items()},
    Jurisdiction.TAIWAN: TFDA_TABLE_NAMES,
    Jurisdiction.JAPAN: {RegulatoryTable.PROHIBITED: "Appendix 1"},
}
PERMITTED_USES = {
    RegulatoryTable.RESTRICTED: "allowed",
    RegulatoryTable.COLORANTS: "allowed as a colorant",
    RegulatoryTable.PRESERVATIVES: "allowed as a preservative",
    RegulatoryTable.UV_FILTERS: "allowed as a UV filter",
}
PRODUCT_SCOPES = {
    ProductScope.ALL: "",
    ProductScope.RINSE_OFF: " in rinse-off products only",
    ProductScope.HAIR_DYE: " in hair dyes",
    ProductScope.OTHER: " in certain products",
}
CIR_FINDINGS = {
    "S": "Safe as used in cosmetics",
    "SQ": "Safe with conditions",
    "I": "Too little data to judge its safety",
    "Z": "Too little data to judge its safety; no reported use",
    "UNS": "Too little data to support its use",
    "U": "Unsafe in cosmetics",
}
CIR_FINDINGS_FOR_OTHER_USES = {"I": "too little data for some uses", "U": "unsafe in some uses"}


def format_entry_reference(jurisdiction: Jurisdiction, table: RegulatoryTable, number: str) -> str:
    return f"{TABLE_NAMES[jurisdiction][table]}, entry {number}"


def describe_restriction(entry: RegulatoryEntry) -> str:
    match entry.limit_percents:
        case []:
            return "allowed with conditions"
        case [percent]:
            return f"limited to {percent:g}%{PRODUCT_SCOPES[entry.product_scope]}"
        case _:
            return "limited by product type"


def describe_permission(entry: RegulatoryEntry) -> str:
    use, scope = PERMITTED_USES[entry.table], PRODUCT_SCOPES[entry.product_scope]
    match entry.limit_percents:
        case []:
            return use + scope
        case [percent]:
            return f"{use}{scope}, up to {percent:g}%"
        case _ if entry.product_scope is ProductScope.OTHER:
            return f"{use}, with limits by product type"
        case _:
            return f"{use}{scope}, within limits"


def describe_entry(entry: RegulatoryEntry) -> str:
    """Of a prohibited table, only hair-dye bans arrive here; prohibitions.py has the others."""
    if entry.table is RegulatoryTable.PROHIBITED:
        return "not allowed in hair dyes"
    if entry.is_fragrance_allergen:
        return "a fragrance allergen that labels must name"
    has_one_use = entry.product_scope in (ProductScope.HAIR_DYE, ProductScope.RINSE_OFF)
    if entry.table is RegulatoryTable.RESTRICTED and not has_one_use:
        return describe_restriction(entry)
    return describe_permission(entry)


def describe_entries(entries: Sequence[RegulatoryEntry]) -> str:
    text = "; ".join(map(describe_entry, entries))
    return text[0].upper() + text[1:]


def describe_cir_finding(finding: CirFinding) -> str:
    first_code, *other_codes = finding.codes
    text = CIR_FINDINGS[first_code]
    if first_code == "SQ" and finding.formula_conditions:
        text += f", such as a {', '.join(finding.formula_conditions)} formula"
    other_texts = filter(None, map(CIR_FINDINGS_FOR_OTHER_USES.get, other_codes))
    return "; ".join([text, *other_texts])
