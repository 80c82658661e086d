import pytest

MEMBERS = {
    "parabens": ["Methylparaben", "Sodium Propylparaben", "Isobutylparaben"],
    "fragrance-allergens": ["Parfum", "Linalool", "Lyral", "Pogostemon Cablin Leaf Oil"],
    "isothiazolinones": ["Methylchloroisothiazolinone", "Benzisothiazolinone"],
    "formaldehyde-releasers": ["Quaternium-15", "Imidazolidinyl Urea"],
    "retinoids": ["Retinal", "Adapalene"],
    "sulfates": ["Sodium Laureth Sulfate", "Sodium Coco-Sulfate", "Sodium C12-15 Pareth Sulfate"],
    "silicones": ["Dimethiconol", "Cyclopentasiloxane", "Trimethylsiloxysilicate"],
    "drying-alcohols": [
        "Ethanol",
        "SD Alcohol 40-A",
        "Alcohol Denat. SD Alcohol 1",
        "Isopropyl Alcohol",
    ],
    "lanolin": ["Lanolin Alcohol", "Laneth-16", "Isopropyl Lanolate"],
    "tree-nuts": ["Prunus Amygdalus Dulcis Oil", "Ethyl Macadamiate", "Juglans Regia Shell Powder"],
    "peanut": ["Arachis Hypogaea Oil", "Hydrogenated Peanut Oil"],
    "soy": ["Glycine Soja Oil", "Hydrolyzed Soy Protein"],
    "wheat": ["Triticum Vulgare Germ Oil", "Hydrolyzed Wheat Protein"],
}
NON_MEMBERS = {
    "fragrance-allergens": ["BHT", "Isopropyl Myristate", "HC Blue No. 11", "Rosa Moschata Oil"],
    "formaldehyde-releasers": ["Urea", "Hydroxyethyl Urea", "Polyquaternium-15"],
    "sulfates": ["Magnesium Sulfate", "Behentrimonium Methosulfate", "Sodium Chondroitin Sulfate"],
    "silicones": ["Silica", "Magnesium Aluminum Silicate"],
    "drying-alcohols": ["Cetearyl Alcohol", "Benzyl Alcohol", "Lanolin Alcohol"],
    "lanolin": ["Silanetriol", "Citrullus Lanatus Seed Oil"],
    "tree-nuts": ["Hamamelis Virginiana Water", "Myristica Fragrans Kernel Oil"],
    "peanut": ["Arachidyl Alcohol"],
    "soy": ["Glycine"],
    "wheat": ["Polygonum Fagopyrum Seed Extract"],
}


def list_cases(names_by_family):
    return [(family_id, name) for family_id, names in names_by_family.items() for name in names]


def test_catalogue_lists_its_families_alphabetically(catalogue):
    assert [family.id for family in catalogue.families] == sorted(MEMBERS)


@pytest.mark.parametrize(("family_id", "name"), list_cases(MEMBERS))
def test_family_includes_its_members(get_entry, family_id, name):
    assert family_id in get_entry(name).family_ids


@pytest.mark.parametrize(("family_id", "name"), list_cases(NON_MEMBERS))
def test_family_excludes_similar_names(get_entry, family_id, name):
    assert family_id not in get_entry(name).family_ids
