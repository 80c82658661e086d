class CatalogueDataError(Exception):
    """A source file or a curated table is missing, damaged or inconsistent."""
