// The exports of pitchloom.node. loadEngineAddon.ts declares their types.
#include <NitroModules/InstallNitro.hpp>

#include "HybridAudioEngine.hpp"
#include "ManualAudioDevice.hpp"
#include "NodeDispatcher.hpp"
#include "NodeJsiRuntime.hpp"
#include "NodeReference.hpp"

namespace pitchloom::node {
namespace {

std::span<float> getSamples(Napi::Value value) {
  auto samples = value.As<Napi::Float32Array>();
  return {samples.Data(), samples.ElementLength()};
}

Napi::Value getDeviceRequest(const Napi::CallbackInfo& info) {
  const std::optional<DeviceRequest> request = ManualAudioDevice::getRequest();
  if (!request) return info.Env().Undefined();
  Napi::Object result = Napi::Object::New(info.Env());
  result.Set("sampleRate", request->sampleRate);
  result.Set("inputEnabled", request->inputEnabled);
  return result;
}

void processDeviceAudio(const Napi::CallbackInfo& info) {
  ManualAudioDevice::processAudio(getSamples(info[0]), getSamples(info[1]));
}

void setDeviceLatency(const Napi::CallbackInfo& info) {
  ManualAudioDevice::setLatency({.outputSec = info[0].As<Napi::Number>().DoubleValue(),
                                 .inputSec = info[1].As<Napi::Number>().DoubleValue()});
}

Napi::Object initializeAddon(Napi::Env env, Napi::Object exports) {
  // Never destroyed, because Nitro keys its static caches by the runtime's address.
  auto* runtime = new NodeJsiRuntime(env);
  const auto dispatcher = std::make_shared<NodeDispatcher>(env);
  margelo::nitro::install(*runtime, dispatcher);
  env.AddCleanupHook([dispatcher] {
    dispatcher->closeQueue();
    NodeReference::abandonReferences();
  });

  const auto createEngine = [runtime](const Napi::CallbackInfo&) {
    const auto engine = std::make_shared<margelo::nitro::audio::HybridAudioEngine>();
    return runtime->convertToNode(engine->toObject(*runtime));
  };
  exports.Set("createEngine", Napi::Function::New(env, createEngine));
  exports.Set("getDeviceRequest", Napi::Function::New(env, getDeviceRequest));
  exports.Set("processDeviceAudio", Napi::Function::New(env, processDeviceAudio));
  exports.Set("setDeviceLatency", Napi::Function::New(env, setDeviceLatency));
  return exports;
}

}  // namespace

NODE_API_MODULE(pitchloom, initializeAddon)

}  // namespace pitchloom::node
