# Builds the phone's Nitro binding, unmodified, as the Node addon pitchloom.node.
cmake_minimum_required(VERSION 3.22)
project(PitchloomNodeAddon CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)

get_filename_component(repository_root ${PROJECT_SOURCE_DIR}/../.. ABSOLUTE)
set(engine_root ${repository_root}/modules/audio-engine)
set(generated_root ${engine_root}/nitrogen/generated/shared/c++)
set(packages_root ${repository_root}/node_modules)
set(jsi_root ${packages_root}/react-native/ReactCommon/jsi)
set(nitro_root ${packages_root}/react-native-nitro-modules/cpp/core)

enable_testing()
add_subdirectory(${engine_root} engine)

# Nitro's headers are included as <NitroModules/Name.hpp>, so they are copied into one directory.
set(include_root ${PROJECT_BINARY_DIR}/include)
file(GLOB_RECURSE nitro_headers ${nitro_root}/*.hpp)
file(COPY ${nitro_headers} DESTINATION ${include_root}/NitroModules)
file(GLOB_RECURSE nitro_sources ${nitro_root}/*.cpp)
file(COPY ${nitro_sources} DESTINATION ${PROJECT_BINARY_DIR}/nitro-sources)
file(GLOB nitro_source_copies ${PROJECT_BINARY_DIR}/nitro-sources/*.cpp)

add_library(nitro STATIC ${nitro_source_copies} NitroPlatform.cpp)
set_target_properties(nitro PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
add_library(nitro_generated STATIC ${jsi_root}/jsi/jsi.cpp ${generated_root}/HybridAudioEngineSpec.cpp)
target_link_libraries(nitro_generated PUBLIC nitro)
target_include_directories(nitro SYSTEM PUBLIC
  ${jsi_root} ${include_root} ${include_root}/NitroModules ${generated_root})
target_compile_definitions(nitro PUBLIC NDEBUG)
# Nitro relies on transitive includes of libc++ that libstdc++ does not provide.
target_compile_options(nitro PUBLIC "SHELL:-include memory" "SHELL:-include unordered_map")
target_compile_options(nitro PRIVATE -O1 -w)
target_compile_options(nitro_generated PRIVATE -O1 -w)

file(GLOB binding_sources CONFIGURE_DEPENDS ${engine_root}/binding/*.cpp)
add_library(pitchloom MODULE ${binding_sources}
  ManualAudioDevice.cpp NodeAddon.cpp NodeDispatcher.cpp NodeJsiRuntime.cpp NodeReference.cpp)
set_target_properties(pitchloom PROPERTIES PREFIX "" SUFFIX ".node")
target_include_directories(pitchloom PRIVATE ${engine_root}/binding)
target_include_directories(pitchloom SYSTEM PRIVATE
  ${packages_root}/node-addon-api ${packages_root}/node-api-headers/include)
target_compile_definitions(pitchloom PRIVATE NAPI_VERSION=8 NAPI_CPP_EXCEPTIONS)
target_link_libraries(pitchloom PRIVATE engine nitro_generated)
if(APPLE)
  # The node executable provides the Node-API symbols.
  target_link_options(pitchloom PRIVATE -undefined dynamic_lookup)
endif()
