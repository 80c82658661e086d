"""Turns inventory rows into ingredients, one per substance."""

import re
from collections import defaultdict
from collections.abc import Iterable
from pathlib import Path

from dewcode.catalogue.assembly.curated import NameTable, read_curated_table
from dewcode.catalogue.assembly.display_names import format_display_name
from dewcode.catalogue.assembly.ingredients import Ingredient, IngredientIndex
from dewcode.catalogue.assembly.name_variants import list_colorant_forms
from dewcode.catalogue.facts import InventoryRow, SourceFacts
from dewcode.catalogue.name_keys import create_name_key

ADDITIONS_FILE = "additions.toml"
ALIASES_FILE = "aliases.toml"
COLORANTS_FILE = "us_colorants.toml"
WORD_SYNONYMS_FILE = "word_synonyms.toml"


def read_added_rows(curated_directory: Path) -> list[InventoryRow]:
    additions = read_curated_table(curated_directory / ADDITIONS_FILE, NameTable)
    return [
        InventoryRow(name=name.upper(), functions=tuple(functions), is_added=True)
        for name, functions in additions.items()
    ]


def read_colorant_names(curated_directory: Path) -> tuple[NameTable, NameTable]:
    """Return the short US name of each colorant, and all its printed forms."""
    colorants = read_curated_table(curated_directory / COLORANTS_FILE, NameTable)
    short_names: NameTable = defaultdict(list)
    printed_forms: NameTable = defaultdict(list)
    for inci_name, us_names in colorants.items():
        for forms in map(list_colorant_forms, us_names):
            short_names[inci_name].append(forms[0])
            printed_forms[inci_name] += forms
    return short_names, printed_forms


def derive_synonyms(rows: Iterable[InventoryRow], curated_directory: Path) -> NameTable:
    """Return each row's former name, and its name with a word replaced by a synonym."""
    table = read_curated_table(curated_directory / WORD_SYNONYMS_FILE, NameTable)
    replacements = {words.upper(): synonyms for words, synonyms in table.items()}
    pattern = re.compile(rf"\b(?:{'|'.join(map(re.escape, replacements))})\b")
    synonyms: NameTable = defaultdict(list)
    for row in rows:
        if row.former_name and row.former_name != row.name:
            synonyms[row.name].append(format_display_name(row.former_name))
        for match in pattern.finditer(row.name):
            prefix, suffix = row.name[: match.start()], row.name[match.end() :]
            synonyms[row.name] += [
                format_display_name(prefix + words + suffix)
                for words in replacements.get(match[0], [])
            ]
    return synonyms


def create_ingredient_index(facts: SourceFacts, curated_directory: Path) -> IngredientIndex:
    """An inventory row whose name is another name of an ingredient is merged into it."""
    all_rows = (*read_added_rows(curated_directory), *facts.inventory)
    rows = {create_name_key(row.name): row for row in all_rows}
    aliases = read_curated_table(curated_directory / ALIASES_FILE, NameTable)
    colorant_aliases, colorant_forms = read_colorant_names(curated_directory)
    synonyms = derive_synonyms(rows.values(), curated_directory)
    merged_keys = rows.keys() & {
        create_name_key(name)
        for table in (aliases, colorant_forms, synonyms)
        for names in table.values()
        for name in names
    }
    index = IngredientIndex(
        {
            key: Ingredient(format_display_name(row.name), [row])
            for key, row in rows.items()
            if key not in merged_keys
        }
    )
    index.add_curated_names(colorant_aliases, COLORANTS_FILE, is_alias=True)
    index.add_curated_names(aliases, ALIASES_FILE, is_alias=True)
    index.add_curated_names(colorant_forms, COLORANTS_FILE, is_alias=False)
    for inci_name, names in synonyms.items():
        ingredient = index.get_ingredient_or_raise(inci_name, WORD_SYNONYMS_FILE)
        for name in names:
            index.add_name(ingredient, name, is_alias=create_name_key(name) in merged_keys)
    for key in sorted(merged_keys):
        index.get_ingredient_or_raise(rows[key].name, ALIASES_FILE).rows.append(rows[key])
    for name, product_count in facts.frequencies.items():
        for ingredient in index.find_ingredients([name]):
            ingredient.frequency += product_count
    return index
