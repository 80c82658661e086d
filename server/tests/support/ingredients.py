from dewcode.catalogue.entry import CatalogueEntry


def create_ingredient(ingredient_id="squalane", **fields):
    defaults = {
        "inci_name": ingredient_id.title(),
        "function": "Emollient",
        "summary": "Softens skin.",
        "deep_text": "Softens skin and slows water loss.",
    }
    return CatalogueEntry(id=ingredient_id, **defaults | fields)
